import { createStore } from 'zustand';
import type { Printer } from '../../src/types/services';

/** The report on show, in place of the share sheet. */
export const printout = createStore<{ report: { name: string; html: string } | null }>(() => ({
  report: null,
}));

export const printer: Printer = {
  sharePdf: async (name, html) => printout.setState({ report: { name, html } }),
  forget: async () => printout.setState({ report: null }),
};
