import type { Page } from '@playwright/test';

import type { Messages } from '@/i18n/messages';
import type { SeededCollection } from '@/test/seed';

import { replaceTranslator, replaceVoices } from './browserStandIns';
import { launchWith } from './phrasebookFile';
import { button, shown, tap } from './steps';

/** Walks through every screen and dialog, calling `visit` on each. */
export async function tour(
  page: Page,
  { t }: Messages,
  collections: SeededCollection[],
  visit: (screen: string) => Promise<void>,
) {
  const tapNamed = (name: string) => tap(button(page, name));
  async function stopAt(screen: string, text: string) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await visit(screen);
  }

  await replaceTranslator(page, 'downloadable');
  await replaceVoices(page, ['it-IT']);
  await page.goto('/');
  await stopAt('choose-pair', t('choosePairIntro'));
  await tap(page.getByTestId('second-language'));
  await page.getByRole('dialog').waitFor();
  await visit('language-picker');

  await launchWith(page, ...collections);
  await visit('phrase-list');
  await tap(shown(page, 'speak').first());
  await stopAt('no-voice', t('checkVoices'));
  await tapNamed(t('close'));
  await page.getByTestId('search').fill('zzz');
  await stopAt('no-matches', t('noMatches'));
  await page.getByTestId('search').fill('a');
  await stopAt('search', t('reorderOffInSearch'));

  await tap(shown(page, 'phrase-text').first());
  await stopAt('large-view', t('edit'));
  await tap(page.getByTestId('edit-phrase'));
  await stopAt('editor', t('packNeeded'));
  await page.getByTestId('source').fill('word '.repeat(101));
  await stopAt('too-long', t('sourceTooLong', { limit: 500 }));
  await tapNamed(t('cancel'));
  await stopAt('discard', t('discardTitle'));
  await tapNamed(t('discard'));

  await tapNamed(t('back'));
  await stopAt('collections', t('newPair'));
  await shown(page, 'collection-row').first().click({ delay: 800 });
  await page.getByRole('dialog').waitFor();
  await visit('delete-collection');
  await tapNamed(t('cancel'));

  await tapNamed(t('settings'));
  await stopAt('settings', t('speechRate'));
  await tapNamed(t('checkVoices'));
  await stopAt('voices', t('voiceMissing'));
  await tapNamed(t('back'));
  await tapNamed(t('about'));
  await stopAt('about', t('aboutPrivacyTitle'));
}
