import { create } from 'zustand';

export const useSos = create(() => ({ isOpen: false }));

export const openSos = (): void => useSos.setState({ isOpen: true });

export const closeSos = (): void => useSos.setState({ isOpen: false });
