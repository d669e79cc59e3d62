import { format, formatDistanceStrict, isSameDay } from 'date-fns';

type Moment = string | number | Date;

export const dayText = (moment: Moment) => format(moment, 'd MMM yyyy');
export const momentText = (moment: Moment) => format(moment, 'EEE d MMM, HH:mm');

/** "14:05", with the date in front unless it is today. */
export const recentMomentText = (moment: Moment) =>
  format(moment, isSameDay(moment, Date.now()) ? 'HH:mm' : 'd MMM HH:mm');

/** "in 2 days" or "3 hours ago", rounded down so that a deadline never looks further off. */
export const relativeText = (moment: Moment) =>
  formatDistanceStrict(moment, Date.now(), { addSuffix: true, roundingMethod: 'floor' });
