import { operationsApi } from '@kairan/contract';
import { defineRequest } from '../scenario';

export const OPERATIONS_REQUESTS = [defineRequest(operationsApi.health)];
