import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useState, type ReactNode } from 'react';
import { createQueryClient } from '../query/queryClient';
import type { Account } from './account';

interface Props {
  account: Account | undefined;
  children: ReactNode;
}

export const AccountContext = createContext<Account | undefined>(undefined);

/** Gives screens the signed-in user's cache, or an empty one before anyone has signed in. */
export function AccountProvider({ account, children }: Props) {
  const [guestClient] = useState(createQueryClient);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account?.queryClient ?? guestClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
