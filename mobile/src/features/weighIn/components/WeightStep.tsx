import { WEIGHT_UNITS } from '@erg/core/weight/weight';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choices } from '@/components/ui/Choices';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { space, typeScale } from '@/lib/theme';
import { kgText } from '@/lib/weighInText';
import type { Draft } from '../useDraft';

export function WeightStep({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { form, unit, weightKg } = draft;
  // A figure refused in one unit may be right in the other.
  useEffect(() => form.clearErrors('weight'), [form, unit]);
  return (
    <View style={styles.row}>
      <Stack grow>
        <TextField
          control={form.control}
          name="weight"
          label={t('weighIn.weight.label')}
          hint={
            weightKg === undefined
              ? t('weighIn.weight.hint')
              : t('weighIn.weight.sentAs', { weight: kgText(weightKg) })
          }
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          readOnly={draft.isSending}
          maxLength={20}
          style={typeScale.figure}
        />
      </Stack>
      <View style={styles.units}>
        <Choices
          label={t('weighIn.weight.unit')}
          options={WEIGHT_UNITS.map((value) => ({ value, label: t(`weighIn.unit.${value}`) }))}
          value={unit}
          onChange={draft.setUnit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.medium },
  units: { paddingTop: 24 },
});
