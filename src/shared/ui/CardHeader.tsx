import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { MediaRow } from './MediaRow';

type Props = { icon: IconGlyph; title: string; tone?: Tone };

export const CardHeader = ({ icon, title, tone }: Props) => (
  <MediaRow leading={<IconTile icon={icon} tone={tone} />}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  </MediaRow>
);
