import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ value, placeholder, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  // A placeholder cannot wrap.
  const visiblePlaceholder = useHasLargeText() ? t('search') : placeholder;
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      value={value}
      placeholder={visiblePlaceholder}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Icon icon={Search} size={18} color="secondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            size={18}
            color="secondary"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
