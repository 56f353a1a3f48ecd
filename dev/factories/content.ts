import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AdDraft, ContentDraft } from '../../src/api/schema';
import { PROJECT_DIRECTORY } from '../stack/settings';

export function buildContentDraft(
  overrides: Partial<ContentDraft> = {},
): ContentDraft {
  return {
    kind: 'tip',
    title: 'Relire une ordonnance',
    body: 'Vérifiez les dates.',
    ...overrides,
  };
}

/** The advertiser is invented. banner.png is a rendering of banner.svg. */
export function buildAdDraft(): AdDraft {
  return {
    advertiser: 'Atelier Brumaille',
    description:
      'La mallette taillée pour la tournée. Légère, lavable, réparable.',
    targetUrl: 'https://brumaille.example/mallette',
    image: readFileSync(
      path.join(PROJECT_DIRECTORY, 'dev/seed/content/banner.png'),
      'base64',
    ),
  };
}
