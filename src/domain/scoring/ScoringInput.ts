import type { CareLocation, Travel } from '../../api/schema';
import type { LocalDate, LocalDateTime } from '../dates';

/** What the other visits of the day have billed. */
export interface SameDayFacts {
  /** The nurse's billable kilometres. */
  billedKm: number;
  /** billedKm by the percent at which it was paid. By default, billedKm fills the bands in order. */
  billedKmByPercent?: Record<number, number>;
  /** The nurse's trips to a teleconsultation site. None by default. */
  siteTripCount?: number;
  isDailyFeeDay: boolean;
  /** For this patient. */
  isDailyFeeBilled: boolean;
  /** For this patient. */
  ifiCount: number;
}

/** Every fact that decides what one visit pays. */
export interface ScoringInput {
  performedAt: LocalDateTime;
  /** One entry per occurrence, in any order. */
  actCodes: string[];
  careLocation: CareLocation;
  patient: { birthDate: LocalDate; isPalliative: boolean };
  prescription: {
    requiresNightCare: boolean;
    requiresDailyCare: boolean;
    isUrgent: boolean;
  };
  /** isSharedTrip means that another patient's visit bills the trip. */
  travel: (Travel & { isSharedTrip: boolean }) | null;
  sameDay: SameDayFacts;
  /** The acts complete a visit that has already billed its surcharges and travel. */
  isSupplement?: boolean;
}
