// Import this before any function: the Admin SDK reads the project id when it initializes.
import { randomUUID } from 'node:crypto';

process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;
