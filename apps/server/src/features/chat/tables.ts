import type { ContentColumns } from '../moderation/tables';

export interface ChatTables {
  messages: ContentColumns & { practice_id: string };
  chat_reads: {
    user_id: string;
    practice_id: string;
    last_read_sequence: number;
  };
}
