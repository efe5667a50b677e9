import { create } from 'zustand';
import { watchConnection } from '@/services/device/connection';

/** False only when the phone knows that it has no link. */
export const useConnection = create<{ isConnected: boolean }>(() => ({ isConnected: true }));

export function followConnection(): () => void {
  return watchConnection((isConnected) => useConnection.setState({ isConnected }));
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => now.isConnected && !before.isConnected && listener());
}
