export interface LockLinkListener {
  /** May be called before `connect` resolves. */
  onPacket(packet: Uint8Array): void;
  onDisconnect(): void;
}

/** An open byte stream to a lock. */
export interface LockLink {
  /** The most bytes that one `write` takes. */
  maxPacketLength: number;
  write(packet: Uint8Array): Promise<void>;
  /** Called once, also after a disconnection. Must not throw. */
  close(): void;
}

/** A way to reach one lock. It moves bytes and knows nothing of their meaning. */
export interface LockTransport {
  /** Rejects, and releases what it holds, when `signal` aborts before the link is open. */
  connect(listener: LockLinkListener, signal: AbortSignal): Promise<LockLink>;
}
