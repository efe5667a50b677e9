import { create } from 'zustand';

/** Whether the marker field holds something that is no km on this road. The draft then keeps its earlier place. */
export const useMarkerFault = create<boolean>(() => false);
