import { create } from 'zustand';

/** Until the device reports, the connection counts as metered, so "Wi-Fi only" holds from launch. */
export const useNetwork = create(() => ({ online: true, metered: true }));
