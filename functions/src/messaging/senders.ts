import type { NotificationLink, PushPlatform } from '@soleira/domain';

export interface SmsMessage {
  phone: string;
  text: string;
}

export interface SmsSender {
  /** Throws an error that names the missing or invalid parameter, if nothing can be sent. */
  assertConfigured(): void;
  send(message: SmsMessage): Promise<void>;
}

export interface PushMessage {
  /** The APNs or FCM token of one device. */
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: Required<NotificationLink>;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}
