/** The packets of a greeting, an open command, its result and the start of the maintenance. */
const TYPICAL_PACKET_COUNTS = { 23: 36, 185: 7 };

export function flipBit(bytes, bitIndex) {
  const corruptedBytes = Uint8Array.from(bytes);
  corruptedBytes[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  return corruptedBytes;
}

/** A Bluetooth transport to `simulator` that injects the link faults of `plan`. */
export function createFaultyTransport(simulator, { plan, countFault, terminateApp }) {
  const faultyPacketIndex = Math.floor(
    (TYPICAL_PACKET_COUNTS[plan.mtu] * plan.linkFaultPosition) / 100
  );
  let connectionCount = 0;
  let packetCount = 0;

  async function connect(listener, signal) {
    if (connectionCount++ < plan.failedConnectionCount) {
      countFault('connection_refused');
      throw new Error('GATT error 133');
    }
    let isConnected = true;
    let requestPackets = [];
    let hasResponse = false;

    function disconnect() {
      isConnected = false;
      listener.onDisconnect();
    }

    /** Returns the packets that arrive when `packet` is sent in either direction. */
    function transmitPacket(packet) {
      if (!isConnected) return [];
      if (packetCount++ !== faultyPacketIndex || !plan.linkFault) return [packet];

      countFault(plan.linkFault);
      // The simulator answers synchronously, so a phone that still waits would wait until its timeout.
      setImmediate(disconnect);
      if (plan.linkFault === 'frame_dropped') return [];
      if (plan.linkFault === 'frame_repeated') return [packet, packet];
      if (plan.linkFault === 'frame_corrupted') return [flipBit(packet, plan.corruptedBitIndex)];
      if (plan.linkFault === 'app_restart') terminateApp();
      if (plan.linkFault === 'lock_restart') simulator.restart();
      disconnect();
      return [];
    }

    function handleLockPacket(packet) {
      hasResponse = true;
      transmitPacket(packet).forEach(listener.onPacket);
    }

    const link = await simulator
      .createBluetoothTransport({ mtu: plan.mtu })
      .connect({ onPacket: handleLockPacket, onDisconnect: disconnect }, signal);

    async function writePackets(packets) {
      for (const packet of packets) await link.write(packet);
    }

    async function write(packet) {
      hasResponse = false;
      requestPackets.push(packet);
      await writePackets(transmitPacket(packet));
      if (!hasResponse) return;
      if (plan.repeatsRequest) {
        countFault('message_repeated');
        await writePackets(requestPackets);
      }
      requestPackets = [];
    }

    return { ...link, write };
  }

  return { connect };
}
