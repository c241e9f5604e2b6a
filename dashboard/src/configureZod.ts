import { z } from 'zod';

// The content security policy forbids `new Function`, with which zod compiles schemas.
z.config({ jitless: true });
