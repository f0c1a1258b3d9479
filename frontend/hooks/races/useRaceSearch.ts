import { type SearchAnswer } from '@hyrox/domain/model/api';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { serverKeys } from '@/constants/queryKeys';
import { searchRaces } from '@/services/api/racesApi';
import { type RaceTrouble, useRaceTrouble } from './useRaceData';

/** Long enough to skip the letters of a word being typed, short enough to go unnoticed. */
const TYPING_PAUSE_MS = 200;

export interface Found extends SearchAnswer {
  text: string;
  /** When it was asked, not answered, so that a slow old answer never counts as the latest. */
  askedAtMs: number;
}

interface RaceSearch {
  text: string;
  setText: (text: string) => void;
  /** What is being searched for; empty when the box is. */
  wanted: string;
  /** The answer for `wanted`, or the last one while that is on its way or out of reach. */
  found: Found | undefined;
  trouble: RaceTrouble | undefined;
}

async function find(text: string): Promise<Found> {
  const askedAtMs = Date.now();
  return { ...(await searchRaces(text)), text, askedAtMs };
}

function lastFound(client: QueryClient): Found | undefined {
  return client
    .getQueriesData<Found>({ queryKey: serverKeys.searches() })
    .flatMap(([, found]) => found ?? [])
    .sort((a, b) => b.askedAtMs - a.askedAtMs)[0];
}

export function useRaceSearch(): RaceSearch {
  const client = useQueryClient();
  const [text, setText] = useState('');
  const [paused, setPaused] = useState('');
  const wanted = text.trim().replace(/\s+/g, ' ');

  useEffect(() => {
    const timer = setTimeout(() => setPaused(wanted), wanted ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  const query = useQuery({
    queryKey: serverKeys.search(paused),
    queryFn: () => find(paused),
    enabled: paused !== '',
    staleTime: 0,
    // Earlier results stay while a word grows, but never stand in for another word.
    placeholderData: (earlier) =>
      earlier && paused.startsWith(earlier.text) ? earlier : undefined,
  });
  const trouble = useRaceTrouble(query);
  const found = query.data ?? (trouble?.offline ? lastFound(client) : undefined);
  return { text, setText, wanted, found, trouble };
}
