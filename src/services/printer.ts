import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from '../types/services';

const reports = () => new Directory(Paths.cache, 'reports');

export const printer: Printer = {
  async sharePdf(name, html, { width, height, margin }) {
    await printer.forget();
    reports().create();
    // iOS takes its margins from here, and Android from the page's own style. Without a
    // zoom, Android would follow the phone's text size.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const named = new File(reports(), name);
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async forget() {
    if (reports().exists) reports().delete();
  },
};
