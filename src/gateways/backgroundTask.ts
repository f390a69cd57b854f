export interface BackgroundTaskGateway {}

export const nativeBackgroundTask: BackgroundTaskGateway = {};
