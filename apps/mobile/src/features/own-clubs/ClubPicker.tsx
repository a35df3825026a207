import type { Club } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries, useUser } from '@/data';
import { Picker } from '@/ui';

/** Undefined until they are loaded, which is not the same as none. */
export function useOwnClubs(): Club[] | undefined {
  return useQuery(queries.clubs.ofUser.queryOptions({ input: { id: useUser().id }, staleTime: MINUTE_MS }))
    .data?.items;
}

export function ClubPicker({
  clubs,
  ...choice
}: {
  /** Undefined until they have loaded. */
  clubs: Club[] | undefined;
  value: string | null | undefined;
  onChange: (clubId: string | null) => void;
}): ReactNode {
  return (
    <Picker
      label={t('Club')}
      icon="shield-outline"
      none={t('No club')}
      unlisted={clubs ? t('A club that you are no longer in') : t('The club that you chose')}
      options={clubs ?? []}
      {...choice}
    />
  );
}
