import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { PACK_SIZE_RANGE } from '../../domain/limits';
import { CURRENCIES } from '../../domain/model';
import { getOnboardingDefaults, packFormSchema } from '../../domain/onboarding';
import { computeCostCents } from '../../domain/savings';
import { useAppState } from '../../hooks/useAppStore';
import { createFormatters } from '../../i18n/createFormatters';
import { selectFormatterOptions } from '../../store/selectors';
import { LabeledSegments } from '../common/LabeledSegments';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';
import { withFieldGroup } from '../common/useAppForm';

const { currency, packPrice, packSize } = getOnboardingDefaults(null);

/** The `fields` prop of `PackFields` for a form whose fields have the same names. */
export const PACK_FIELD_NAMES = {
  currency: 'currency',
  packPrice: 'packPrice',
  packSize: 'packSize',
} as const;

/** The price of one cigarette, once `values` are valid. */
function UnitSaving({ values }: { values: unknown }) {
  const { t } = useTranslation();
  const formatterOptions = useAppState(selectFormatterOptions);
  const pack = packFormSchema.safeParse(values).data;
  if (!pack) {
    return null;
  }
  const { formatMoney } = createFormatters({ ...formatterOptions, currency: pack.currency });
  const cents = computeCostCents({ packSize: pack.packSize, packPriceCents: pack.packPrice }, 1);
  const text = t('onboarding.pack.unitSaving', { amount: formatMoney(cents) });
  return <StatusPill icon="wallet-outline" tone="success" text={text} isBanner />;
}

/** Currency, pack price and pack size, for onboarding and for Profile. */
export const PackFields = withFieldGroup({
  defaultValues: { currency, packPrice, packSize },
  render: function PackFieldGroup({ group }) {
    const { t } = useTranslation();
    return (
      <group.Subscribe selector={({ values }) => values}>
        {(values) => (
          <>
            <SurfaceCard style={styles.card}>
              <group.AppField name="currency">
                {(field) => (
                  <LabeledSegments
                    label={t('common.fields.currency')}
                    values={CURRENCIES}
                    getValueLabel={String}
                    value={field.state.value}
                    onChange={field.handleChange}
                  />
                )}
              </group.AppField>
              <group.AppField name="packPrice">
                {(field) => (
                  <field.TextEntry
                    label={t('common.fields.packPrice')}
                    suffix={values.currency}
                    inputMode="decimal"
                    returnKeyType="done"
                    inputAccessoryViewButtonLabel={t('common.done')}
                  />
                )}
              </group.AppField>
              <group.AppField name="packSize">
                {(field) => (
                  <field.Stepper label={t('common.fields.packSize')} range={PACK_SIZE_RANGE} />
                )}
              </group.AppField>
            </SurfaceCard>
            <UnitSaving values={values} />
          </>
        )}
      </group.Subscribe>
    );
  },
});

const styles = StyleSheet.create({
  card: { gap: SPACING_SCALE.xl },
});
