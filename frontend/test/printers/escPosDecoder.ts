import { decode } from 'iconv-lite';

const LINE_FEED = 0x0a;
const DELETE = 0x7f;

interface DecoderState {
  codePage: 'cp437' | 'cp850';
  width: number;
  height: number;
  isBold: boolean;
  isInverted: boolean;
}

interface DecodedCharacter extends DecoderState {
  character: string;
}

/** The lines of one piece of paper. */
type DecodedTicket = DecodedCharacter[][];

const INITIAL_STATE: DecoderState = {
  codePage: 'cp437',
  width: 1,
  height: 1,
  isBold: false,
  isInverted: false,
};
const PARTIAL_CUT = '1d5601';

// Every command that the app may send, in hexadecimal.
const STATE_CHANGE_BY_COMMAND: Record<string, Partial<DecoderState>> = {
  '1b40': INITIAL_STATE,
  '1c2e': {}, // Leave Chinese character mode.
  '1b4d00': {}, // Select font A.
  '1b7402': { codePage: 'cp850' },
  '1b4500': { isBold: false },
  '1b4501': { isBold: true },
  '1d4200': { isInverted: false },
  '1d4201': { isInverted: true },
  '1d2100': { width: 1, height: 1 },
  '1d2101': { width: 1, height: 2 },
  '1d2111': { width: 2, height: 2 },
  '100402': {}, // Query the offline status.
  '100404': {}, // Query the paper status.
  [PARTIAL_CUT]: {},
};

/** Returns the tickets that end in a cut. Throws at a control byte that starts no known command. */
export function decodeTickets(bytes: Uint8Array): DecodedTicket[] {
  const buffer = Buffer.from(bytes);
  const tickets: DecodedTicket[] = [];
  const lines: DecodedTicket = [];
  const characters: DecodedCharacter[] = [];
  let state = INITIAL_STATE;
  let offset = 0;
  while (offset < buffer.length) {
    const byte = buffer.readUInt8(offset);
    if (byte === LINE_FEED) {
      lines.push(characters.splice(0));
      offset += 1;
    } else if (byte < 0x20 || byte === DELETE) {
      const command = readCommand(buffer, offset);
      state = { ...state, ...STATE_CHANGE_BY_COMMAND[command] };
      if (command === PARTIAL_CUT) tickets.push(lines.splice(0));
      offset += command.length / 2;
    } else {
      characters.push({ ...state, character: decode(Buffer.of(byte), state.codePage) });
      offset += 1;
    }
  }
  return tickets;
}

/** Returns the text of each ticket's lines, without blank lines and trailing spaces. */
export function decodeTicketTexts(bytes: Uint8Array): string[][] {
  return decodeTickets(bytes).map((lines) =>
    lines
      .map((line) =>
        line
          .map(({ character }) => character)
          .join('')
          .trimEnd(),
      )
      .filter(Boolean),
  );
}

export function countColumns(characters: DecodedCharacter[]): number {
  return characters.reduce((columnCount, { width }) => columnCount + width, 0);
}

function readCommand(buffer: Buffer, offset: number): string {
  const nextBytes = buffer.toString('hex', offset, offset + 3);
  const command = Object.keys(STATE_CHANGE_BY_COMMAND).find((hex) => nextBytes.startsWith(hex));
  if (!command) throw new Error(`unknown command ${nextBytes} at offset ${offset}`);
  return command;
}
