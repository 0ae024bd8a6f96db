import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** A screen reader reads it as one element, "label: value", whatever its children draw. */
export function LabeledValueView({
  label,
  value,
  ...viewProps
}: ViewProps & { label: string; value: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledValue', { label, value })}
      {...viewProps}
    />
  );
}
