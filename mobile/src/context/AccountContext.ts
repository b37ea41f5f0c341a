import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount is used while signed out');
  return account;
}

export const useMe = () => useStore(useAccount().profile.state);
