// Short articles on clearly different subjects, for the AI's tests.

export const INSOMNIA = {
  title: 'What Keeps Us Up',
  text: `Insomnia affects one adult in ten, and most of them lie awake for the same few reasons. Caffeine after noon, a warm bedroom and bright screens all delay the melatonin that makes us drowsy at bedtime.
Doctors now treat chronic insomnia with habits before pills. Patients get up at the same hour every morning, give up naps, and leave the bed when they have been awake for twenty minutes. Within a month most of them are dozing off sooner and waking less in the night.`,
};

export const SOURDOUGH = {
  title: 'A First Sourdough Loaf',
  text: `Sourdough bread needs only flour, water, salt and a lively starter. Feed the sourdough starter in the evening, and mix the dough when it has doubled.
Fold the dough every half hour until it holds its shape. Let the loaf rise overnight in the fridge, where the wild yeast works slowly. Bake the bread in a covered pot in a very hot oven, and take off the lid to brown the crust. A loaf that sounds hollow is done.`,
};

export const BAGUETTES = {
  title: 'Baguettes in a Home Oven',
  text: `A baguette is a plain bread of white flour, water, salt and a pinch of yeast. The dough is wet, so fold it in the bowl and do not knead it.
Shape each loaf on a floured cloth and let it rise for an hour. Steam in the oven keeps the crust soft while the bread swells. Bake the baguettes until the crust is deep gold, and eat them the same day.`,
};

export const COMETS = {
  title: 'Where Comets Come From',
  text: `Comets are lumps of ice and dust left over from the birth of the solar system. Most orbit far beyond Neptune, in a cloud that no telescope has seen.
A passing star can nudge a comet towards the Sun. Its ice then boils away, and the solar wind draws the gas into a tail millions of kilometres long. Astronomers study comets because their ice is older than the planets. One spacecraft has even landed on a comet.`,
};
