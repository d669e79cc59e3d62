const START = 0xf1;
const STOP = 0xf2;
const ESCAPE = 0xf3;
const FIRST_RESERVED = 0xf0;
const MAX_FRAME_BYTES = 120;
const CHUNK_BYTES = 20;
const FIRST_SHORT_COMMAND = 0x80;

const checksumOf = (bytes: readonly number[]) => bytes.reduce((sum, byte) => sum ^ byte, 0);

export function encodeFrame(contents: readonly number[]) {
  const stuffed = [...contents, checksumOf(contents)].flatMap((byte) =>
    byte >= FIRST_RESERVED && byte <= ESCAPE ? [ESCAPE, byte - FIRST_RESERVED] : [byte],
  );
  return Uint8Array.of(START, ...stuffed, STOP);
}

/** The monitor takes at most 20 bytes a write, whatever the link's MTU. */
export const chunksOf = (frame: Uint8Array) =>
  Array.from({ length: Math.ceil(frame.length / CHUNK_BYTES) }, (_, index) =>
    frame.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );

/** Reassembles frames from chunks that may be cut anywhere. A damaged frame is dropped. */
export class FrameReader {
  private body: number[] | null = null;
  private isEscaped = false;

  /** Returns the contents of each frame that this chunk completes. */
  push(chunk: Uint8Array) {
    const frames: number[][] = [];
    for (const byte of chunk) {
      const { body, isEscaped } = this;
      this.isEscaped = byte === ESCAPE;
      if (byte === START) {
        this.body = [];
      } else if (!body || body.length > MAX_FRAME_BYTES) {
        this.body = null;
      } else if (isEscaped) {
        if (byte <= ESCAPE - FIRST_RESERVED) body.push(FIRST_RESERVED + byte);
        else this.body = null;
      } else if (byte === STOP) {
        if (body.length > 1 && checksumOf(body) === 0) frames.push(body.slice(0, -1));
        this.body = null;
      } else if (byte !== ESCAPE) {
        body.push(byte);
      }
    }
    return frames;
  }
}

export interface Command {
  id: number;
  data: readonly number[];
}

export const encodeCommands = (commands: readonly Command[]) =>
  commands.flatMap(({ id, data }) =>
    id >= FIRST_SHORT_COMMAND ? [id] : [id, data.length, ...data],
  );

export function decodeCommands(bytes: readonly number[]) {
  const commands: Command[] = [];
  const rest = [...bytes];
  for (let id = rest.shift(); id !== undefined; id = rest.shift()) {
    const length = id >= FIRST_SHORT_COMMAND ? 0 : (rest.shift() ?? 0);
    commands.push({ id, data: rest.splice(0, length) });
  }
  return commands;
}

const OUTCOME_MASK = 0x30;

/** The low bits of the status byte are the monitor's state. Even "offline" is normal there. */
export function decodeReply([status = 0, ...responses]: readonly number[]) {
  return { isAccepted: (status & OUTCOME_MASK) === 0, responses: decodeCommands(responses) };
}

export type Reply = ReturnType<typeof decodeReply>;
