import Search from 'lucide-react-native/icons/search';

import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'icon'>;

export const SearchField = (props: Props) => (
  <TextField icon={Search} role="searchbox" enterKeyHint="search" {...props} />
);
