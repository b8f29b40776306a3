import { waitForDelay } from '../../src/adapters/timers';
import { SimulatedPrinter } from './SimulatedPrinter';

const DEFAULT_MTU = 23;
const MAX_PAYLOAD_BYTES = 100;
const WRITE_DURATION_MS = 20;
const PRINT_DURATION_MS = 1000;

interface SimulatedCharacteristic {
  serviceUuid: string;
  uuid: string;
  properties: ('write' | 'writeWithoutResponse' | 'notify')[];
}

/** An error as the native module reports it. `errorCode` is a BleErrorCode. */
export function createNativeError(errorCode: number): Error {
  return new Error(JSON.stringify({ errorCode }));
}

/** A Bluetooth LE printer that rejects whatever real hardware would reject or lose. */
export class SimulatedPeripheral {
  readonly printer = new SimulatedPrinter();
  readonly payloadSizes: number[] = [];
  characteristics: SimulatedCharacteristic[] = [
    { serviceUuid: '1800', uuid: '2a00', properties: ['write'] },
    { serviceUuid: '18f0', uuid: '2af0', properties: ['notify'] },
    { serviceUuid: '18f0', uuid: '2af1', properties: ['write', 'writeWithoutResponse'] },
  ];
  /** With null, an MTU request fails. */
  maxMtu: number | null = DEFAULT_MTU;
  isOn = true;
  isConnected = false;
  isConnectedToOtherPhone = false;
  /** What happens to the write that follows `afterByteCount` received bytes. */
  writeFault: { type: 'disconnect' | 'noResponse'; afterByteCount: number } | null = null;
  private mtu = DEFAULT_MTU;
  private writeEndTime = 0;
  private printEndTime = 0;

  async connect(timeoutMs: number | undefined): Promise<void> {
    if (!this.isOn) {
      await (timeoutMs === undefined ? waitForever() : waitForDelay(timeoutMs));
      throw createNativeError(3);
    }
    if (this.isConnected || this.isConnectedToOtherPhone) throw createNativeError(200);
    this.isConnected = true;
    this.mtu = DEFAULT_MTU;
  }

  disconnect(): void {
    if (!this.isConnected) throw createNativeError(205);
    this.isConnected = false;
    if (Date.now() < this.printEndTime) this.printer.receivedBytes.length = 0;
  }

  requestMtu(mtu: number): number {
    if (this.maxMtu === null) throw createNativeError(206);
    this.mtu = Math.min(mtu, this.maxMtu);
    return this.mtu;
  }

  /** Returns the status bytes that the peripheral notifies. */
  async write(
    characteristicIndex: number,
    payload: Uint8Array,
    hasResponse: boolean,
  ): Promise<number[]> {
    if (!this.isConnected) throw createNativeError(205);
    const property = hasResponse ? 'write' : 'writeWithoutResponse';
    const isWritable = this.characteristics[characteristicIndex]?.properties.includes(property);
    const isTooLong = payload.length > Math.min(this.mtu - 3, MAX_PAYLOAD_BYTES);
    if (!isWritable || isTooLong || Date.now() < this.writeEndTime) throw createNativeError(401);

    if (this.writeFault && this.printer.receivedBytes.length >= this.writeFault.afterByteCount) {
      if (this.writeFault.type === 'noResponse') await waitForever();
      this.disconnect();
      throw createNativeError(201);
    }

    this.payloadSizes.push(payload.length);
    this.writeEndTime = Date.now() + WRITE_DURATION_MS;
    if (payload.includes(0x0a)) this.printEndTime = Date.now() + PRINT_DURATION_MS;
    if (hasResponse) await waitForDelay(WRITE_DURATION_MS);
    return this.printer.receiveBytes(payload);
  }
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
