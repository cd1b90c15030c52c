// The production entry point, in a child process that answers each message with its peak resident memory in kilobytes.
process.on('message', () => process.send?.(process.resourceUsage().maxRSS));
process.channel?.unref();

await import('../../src/main');
