import { GrpcStatus } from 'firebase-admin/firestore';

// The Firestore emulator sometimes corrupts a Listen stream, which gRPC reports as an oversized
// message. The SDKs take that code for overload and wait a minute; as a broken connection, which it
// is, they reconnect at once. The client and Admin SDKs each have their own copy of gRPC.
for (const dependentName of ['@firebase/firestore', 'google-gax']) {
  const paths = [`${process.cwd()}/node_modules/${dependentName}`];
  const modulePath = require.resolve('@grpc/grpc-js/build/src/call', { paths });
  const { prototype } = jest.requireActual(modulePath).ClientDuplexStreamImpl;
  const { emit } = prototype;

  prototype.emit = function emitEvent(eventName, ...parameters) {
    if (eventName === 'error' && parameters[0].code === GrpcStatus.RESOURCE_EXHAUSTED) {
      parameters[0].code = GrpcStatus.UNAVAILABLE;
    }
    return emit.call(this, eventName, ...parameters);
  };
}
