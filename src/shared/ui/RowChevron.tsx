import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from './Icon';

/** Ends a row that opens a screen or a sheet. */
export const RowChevron = () => <Icon glyph={ChevronRight} color="textSecondary" size={20} />;
