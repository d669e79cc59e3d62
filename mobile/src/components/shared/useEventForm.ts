import { EVENT_KINDS, MACHINES, raceEventSchema } from '@erg/core/race/event';
import { typedEventValue } from '@erg/core/race/typedEvent';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '@/lib/i18n';

const formSchema = z
  .object({
    machine: z.enum(MACHINES),
    eventKind: z.enum(EVENT_KINDS),
    /** The value of the chosen standard event, or null when one is typed. */
    standard: z.number().nullable(),
    eventValue: z.string(),
  })
  .transform(({ machine, eventKind, standard, eventValue: typed }, context) => {
    const eventValue = standard ?? typedEventValue(eventKind, typed);
    if (eventValue !== null) return { machine, eventKind, eventValue };
    const message = i18n.t(`gyms.event.unreadable.${eventKind}`);
    context.addIssue({ code: 'custom', path: ['eventValue'], message });
    return z.NEVER;
  })
  .pipe(raceEventSchema);

export type EventChoice = z.input<typeof formSchema>;

/** The form behind an `EventPicker`. Its `handleSubmit` gives a valid event. */
export const useEventForm = () =>
  useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { machine: 'row', eventKind: 'distance', standard: 2000, eventValue: '' },
  });
