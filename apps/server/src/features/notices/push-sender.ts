export interface PushSender {}
