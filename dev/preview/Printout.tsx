import { useRef } from 'react';
import { useStore } from 'zustand';
import { printer, printout } from '../standIns/printer';
import { styles } from './styles';

/** The report's own HTML, ready for the browser to print. */
export function Printout() {
  const { report } = useStore(printout);
  const frame = useRef<HTMLIFrameElement>(null);
  if (!report) return null;
  return (
    <section aria-label="Report preview" style={{ ...styles.card, ...styles.printout }}>
      <strong>{report.name}</strong>
      <iframe ref={frame} title={report.name} srcDoc={report.html} style={styles.paper} />
      <div style={styles.buttons}>
        <button style={styles.button} onClick={printer.forget}>
          Close the report
        </button>
        <button style={styles.button} onClick={() => frame.current?.contentWindow?.print()}>
          Print
        </button>
      </div>
    </section>
  );
}
