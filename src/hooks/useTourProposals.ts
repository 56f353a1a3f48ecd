import { useEffect, useState } from 'react';
import { proposeTour } from '../domain/tour/proposeTour';
import type { TourProposal } from '../domain/tour/proposeTour';
import type { Tour } from '../domain/tour/Tour';

interface ProposalState {
  tours: Tour[];
  proposals: TourProposal[];
}

interface TourProposals {
  /** Undefined until the first search ends. The previous result stays during the next one. */
  proposals: TourProposal[] | undefined;
  isSearching: boolean;
}

/** Searches for the best order of each tour, and again whenever tours changes. */
export function useTourProposals(
  tours: Tour[] | undefined,
  timeLimitMs?: number,
): TourProposals {
  const [state, setState] = useState<ProposalState | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function searchTours(searchedTours: Tour[]): Promise<void> {
      const proposals: TourProposal[] = [];
      for (const tour of searchedTours) {
        proposals.push(await proposeTour(tour, timeLimitMs));
        if (!isCurrent) {
          return;
        }
      }
      setState({ tours: searchedTours, proposals });
    }
    if (tours !== undefined) {
      searchTours(tours);
    }
    return () => {
      isCurrent = false;
    };
  }, [tours, timeLimitMs]);

  return {
    proposals: state?.proposals,
    isSearching: tours !== undefined && state?.tours !== tours,
  };
}
