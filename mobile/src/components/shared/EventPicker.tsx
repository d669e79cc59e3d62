import { EVENT_KINDS, eventValueRange, MACHINES, STANDARD_EVENTS } from '@erg/core/race/event';
import type { Machine } from '@erg/core/race/event';
import { formatEvent } from '@erg/core/race/format';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { i18n } from '@/lib/i18n';
import type { EventChoice, useEventForm } from './useEventForm';

const eventsOn = (machine: Machine) => [
  ...STANDARD_EVENTS.filter((event) => event.machine === machine).map((event) => ({
    label: formatEvent(event),
    value: { eventKind: event.eventKind, standard: event.eventValue },
  })),
  ...EVENT_KINDS.map((eventKind) => ({
    label: i18n.t(`gyms.event.other.${eventKind}`),
    value: { eventKind, standard: null },
  })),
];

/** Chooses a machine and one of its standard events, or any other distance or time. */
export function EventPicker({ form }: { form: ReturnType<typeof useEventForm> }) {
  const { t } = useTranslation();
  const { control } = form;
  const [machine, eventKind, standard] = useWatch({
    control,
    name: ['machine', 'eventKind', 'standard'],
  });
  const events = eventsOn(machine);
  const chosen = events.find(
    ({ value }) => value.eventKind === eventKind && value.standard === standard,
  );
  const choose = (change: Partial<EventChoice> | undefined) =>
    form.reset({ ...form.getValues(), ...change }, { keepDefaultValues: true });
  const { min, max } = eventValueRange({ machine, eventKind });

  return (
    <Stack gap="gutter">
      <Field label={t('gyms.event.machine')}>
        <Choices
          label={t('gyms.event.machine')}
          options={MACHINES.map((value) => ({ value, label: t(`common.machine.${value}`) }))}
          value={machine}
          onChange={(next) =>
            choose({ machine: next, ...(standard !== null && eventsOn(next)[0]?.value) })
          }
        />
      </Field>
      <Field label={t('gyms.event.event')}>
        <Choices
          label={t('gyms.event.event')}
          options={events}
          value={chosen?.value}
          onChange={choose}
        />
      </Field>
      {standard === null && (
        <TextField
          control={control}
          name="eventValue"
          label={t(`gyms.event.amount.${eventKind}`)}
          hint={t('gyms.event.range', {
            min: formatEvent({ eventKind, eventValue: min }),
            max: formatEvent({ eventKind, eventValue: max }),
          })}
          inputMode={eventKind === 'time' ? 'decimal' : 'numeric'}
          maxLength={14}
        />
      )}
    </Stack>
  );
}
