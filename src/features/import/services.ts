export interface Service {
  name: string;
  files: string;
  steps: string;
  brings: string;
}

export const SERVICES: Service[] = [
  {
    name: 'Pocket',
    files: 'Zip, CSV, HTML',
    steps: 'Choose the zip that Pocket emailed you, just as it is. An older ril_export.html works too.',
    brings: 'Dates, tags and archive state. The zip adds highlights, collections and their notes.',
  },
  {
    name: 'Instapaper',
    files: 'CSV, HTML',
    steps: 'On Instapaper’s website, open Settings and download the CSV file under Export.',
    brings: 'Dates, folders, tags, archive state, stars and selections.',
  },
  {
    name: 'Raindrop',
    files: 'CSV, HTML',
    steps: 'In Raindrop’s web app, open Settings, then Backups, and download the CSV or HTML file.',
    brings: 'Dates, folders, tags, favourites, notes and highlights.',
  },
  {
    name: 'Chrome, Edge or Brave',
    files: 'HTML, JSON',
    steps: 'On a computer, open the bookmark manager and choose Export bookmarks from its menu.',
    brings: 'Dates and folders.',
  },
  {
    name: 'Safari',
    files: 'Zip, HTML',
    steps:
      'On an iPhone, open Settings, Apps, Safari, then Export. On a Mac, use Safari’s File menu. Passwords, cards and history in the zip are never opened.',
    brings: 'Folders and the Reading List.',
  },
  {
    name: 'Firefox',
    files: 'HTML, JSON',
    steps: 'On a computer, open Manage Bookmarks, then Import and Backup, and export to HTML.',
    brings: 'Dates, folders, tags and descriptions.',
  },
  {
    name: 'Pinboard',
    files: 'JSON, XML, HTML',
    steps: 'On Pinboard’s website, open Settings, then Backup, and download the JSON file.',
    brings: 'Dates, tags and notes. Unread links get the tag “toread”.',
  },
  {
    name: 'Omnivore',
    files: 'Zip, JSON',
    steps: 'Choose the zip that you exported from Omnivore, just as it is.',
    brings: 'Saved articles and PDFs, progress, dates, labels, archive state, notes and highlights.',
  },
  {
    name: 'Wallabag',
    files: 'JSON, CSV',
    steps: 'In Wallabag, open All entries, then Export, and choose JSON.',
    brings: 'Saved articles, dates, tags, archive state, stars and highlights.',
  },
  {
    name: 'Readwise Reader',
    files: 'CSV',
    steps: 'In Reader’s web app, open your account settings and export the library as CSV.',
    brings: 'Dates, tags, archive state, favourites and progress. Feed entries are left out.',
  },
  {
    name: 'Karakeep',
    files: 'JSON, HTML',
    steps: 'In Karakeep, open User Settings, then Import / Export, and export as JSON.',
    brings: 'Dates, tags, archive state, notes and each link’s first list.',
  },
  {
    name: 'GoodLinks',
    files: 'JSON',
    steps: 'In GoodLinks, open Settings and choose Export.',
    brings: 'Dates, tags and stars. Links that you have read are archived.',
  },
  {
    name: 'linkding',
    files: 'HTML',
    steps: 'In linkding, open Settings and download the file under Export.',
    brings: 'Dates, tags, archive state and notes.',
  },
  {
    name: 'Anywhere else',
    files: 'CSV, text',
    steps: 'Use a CSV with a “url” column, or a text file with one web address on each line.',
    brings: 'The columns title, folder, tags, note and created, where the CSV has them.',
  },
];
