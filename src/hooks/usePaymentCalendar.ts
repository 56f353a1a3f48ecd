import { findHolidayRules } from '../database/repositories/holidayRules';
import type { PaymentCalendar } from '../domain/claims/dueShares';
import { useToday } from './useNow';
import { useQuery } from './useQuery';

export function usePaymentCalendar(): PaymentCalendar {
  const today = useToday();
  const holidays = useQuery(findHolidayRules, today).data;
  return {
    today,
    holidays: holidays ?? { fixedDates: [], daysAfterEaster: [] },
  };
}
