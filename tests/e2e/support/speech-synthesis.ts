import type { Page } from '@playwright/test';

/** Headless Chromium has no voices. This engine has some, and gets on only when the test tells it to. */
export async function installSpeech(page: Page) {
  await page.addInitScript(() => {
    const voices = [
      { name: 'Cloud English', lang: 'en-US', localService: false, default: true },
      { name: 'Daniel', lang: 'en-GB', localService: true },
      { name: 'Karen', lang: 'en-AU', localService: true },
      { name: 'Cloud Japanese', lang: 'ja-JP', localService: false },
    ].map((voice) => ({ ...voice, voiceURI: voice.name }));
    const queue: SpeechSynthesisUtterance[] = [];
    let hasLoaded = false;

    Object.assign(speechSynthesis, {
      queue,
      // As in Chrome, the list arrives only after it has first been asked for.
      getVoices() {
        if (hasLoaded) return voices;
        setTimeout(() => {
          hasLoaded = true;
          speechSynthesis.dispatchEvent(new Event('voiceschanged'));
        });
        return [];
      },
      speak: (utterance) => queue.push(utterance),
      cancel: () => queue.splice(0).forEach((one) => setTimeout(() => one.onerror({ error: 'interrupted' }))),
    });
    // The real class accepts only the browser's own voices.
    window.SpeechSynthesisUtterance = function (text: string) {
      this.text = text;
    };
  });

  return {
    current: () =>
      page.evaluate(() => {
        const [one] = speechSynthesis.queue;
        return one ? { text: one.text, voice: one.voice.name, rate: one.rate } : null;
      }),

    /** Speaks up to `count` utterances to their ends, and returns their texts. */
    finish: (count: number) =>
      page.evaluate((left) => {
        const texts: string[] = [];
        for (let one; left-- > 0 && (one = speechSynthesis.queue.shift()); texts.push(one.text)) {
          one.onstart();
          one.onend();
        }
        return texts;
      }, count),
  };
}
