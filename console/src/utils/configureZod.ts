import * as z from 'zod';

// The server's content security policy forbids eval, and zod would try it.
z.config({jitless: true});
