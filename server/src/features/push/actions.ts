import type { Message } from '@kairan/contract';
import type { Context } from '../../context';

export function pushNewMessages(_context: Context, _messages: Message[]): void {}
