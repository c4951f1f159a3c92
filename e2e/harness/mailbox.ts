import { type ParsedMail, simpleParser } from 'mailparser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { waitUntil } from '../../dev/stack/wait-until';

function isAddressedTo(mail: ParsedMail, address: string): boolean {
  const recipients = [mail.to ?? []].flat().flatMap((header) => header.value);
  return recipients.some((recipient) => recipient.address === address);
}

/** Reads the messages that the mail sink has stored. */
export class Mailbox {
  constructor(private readonly directory: string) {}

  /** Returns the messages for `address`, oldest first. */
  async listMail(address: string): Promise<ParsedMail[]> {
    const fileNames = readdirSync(this.directory).filter((name) => name.endsWith('.eml'));
    const messages = await Promise.all(
      fileNames.sort().map((name) => simpleParser(readFileSync(path.join(this.directory, name)))),
    );
    return messages.filter((mail) => isAddressedTo(mail, address));
  }

  /** Waits for a message for `address` whose subject matches, and returns the newest. */
  waitForMail(address: string, subjectPattern = /.*/): Promise<ParsedMail> {
    return waitUntil(`mail to ${address} with a subject that matches ${subjectPattern}`, async () =>
      (await this.listMail(address)).findLast((mail) => subjectPattern.test(mail.subject ?? '')),
    );
  }
}
