import { status } from '@grpc/grpc-js';
import { ClientDuplexStreamImpl } from '@grpc/grpc-js/build/src/call';

const { emit } = ClientDuplexStreamImpl.prototype;

// The Firestore emulator sometimes corrupts a Listen stream, which gRPC reports as an oversized
// message. The client SDK takes that code for overload and waits a minute; as a broken connection,
// which it is, the SDK reconnects at once.
ClientDuplexStreamImpl.prototype.emit = function emitEvent(eventName, ...parameters) {
  if (eventName === 'error' && parameters[0].code === status.RESOURCE_EXHAUSTED) {
    parameters[0].code = status.UNAVAILABLE;
  }
  return emit.call(this, eventName, ...parameters);
};
