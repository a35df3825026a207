import type { User } from '@convoy/contract';
import type { Units } from '@convoy/core';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';

/** A context rather than the store, so that a screen is unmounted on sign-out before it can see nobody. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  // eslint-disable-next-line lingui/no-unlocalized-strings -- for programmers
  if (!user) throw new Error('useUser needs a signed-in screen');
  return user;
}

export function useUnits(): Units {
  return useStore(driver.session.state, ({ signedIn }) => signedIn?.user.units ?? 'km');
}
