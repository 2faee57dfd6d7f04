import {extname} from 'node:path';
import type {Language} from '@douz/domain/contracts/values';
import {MINUTE} from '@douz/domain/rules/time';
import {
  Injectable,
  StreamableFile,
  type OnApplicationShutdown,
} from '@nestjs/common';
import {Tinypool} from 'tinypool';
import {workLane} from '../../limits/work-lane';
import type {InvoiceRow} from '../invoices.tables';

export interface PrintJob {
  invoice: InvoiceRow;
  language: Language;
}

const MOST_WAITING = 100;

/** A page takes tens of milliseconds to lay out, so another process does it while gates are served. */
@Injectable()
export class PdfPrinter implements OnApplicationShutdown {
  private readonly pool = new Tinypool({
    filename: new URL(
      `./pdf.worker${extname(import.meta.url)}`,
      import.meta.url,
    ).href,
    runtime: 'child_process',
    serialization: 'advanced',
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * MINUTE,
    // An idle printer that dies is replaced. Unheard, that would end the server.
  }).on('error', () => {});

  // Not the pool's own queue, which stalls for good if the printer dies at work.
  private readonly inTurn = workLane(MOST_WAITING);

  /** In the language of the sale by default. Only the labels differ by language. */
  async print(
    invoice: InvoiceRow,
    language = invoice.content.language,
  ): Promise<Buffer> {
    return Buffer.from(await this.inTurn(() => this.run({invoice, language})));
  }

  async file(
    invoice: InvoiceRow,
    language?: Language,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.print(invoice, language), {
      type: 'application/pdf',
      disposition: `inline; filename="${invoice.number}.pdf"`,
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

  /** A printer that dies as it starts tells the pool, and not the job that waits for it. */
  private run(job: PrintJob): Promise<Uint8Array> {
    const death = new AbortController();
    const abort = () => death.abort();
    this.pool.once('error', abort);
    return this.pool
      .run(job, {signal: death.signal})
      .finally(() => this.pool.off('error', abort));
  }
}
