import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

import { useFieldStyles } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={styles.box}>
      <Icon icon={Search} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.link}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + SPACING.xs,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
