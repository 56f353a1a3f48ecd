import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ContentKind } from '../../api/schema';
import type { Tone } from '../../theme/colors';
import type { Glyph } from '../Icon';

export const CONTENT_APPEARANCES: Record<
  ContentKind,
  { glyph: Glyph; tone: Tone }
> = {
  tip: { glyph: Lightbulb, tone: 'advisory' },
  news: { glyph: Newspaper, tone: 'primary' },
  wellbeing: { glyph: Leaf, tone: 'success' },
  webinar: { glyph: Presentation, tone: 'info' },
  tutorial: { glyph: GraduationCap, tone: 'info' },
};
