import type { ContentKind } from '../../api/schema';

const WORDS_PER_MINUTE = 200;
const YOUTUBE_URL_PATTERN =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube\.com\/(?:embed\/|live\/|shorts\/|watch\?(?:[^#]*&)?v=))([\w-]{11})(?:$|[?&#/])/;

export function splitParagraphs(body: string): string[] {
  return body
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(paragraph => paragraph !== '');
}

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Returns null unless url is the address of one YouTube video. */
export function parseVideoId(url: string | null): string | null {
  return url?.match(YOUTUBE_URL_PATTERN)?.[1] ?? null;
}

export function hasDiscussion(kind: ContentKind): boolean {
  return kind === 'webinar' || kind === 'tutorial';
}
