// Jest raises the limit to 100, and Playwright to 200. React captures a stack for each element and
// the Admin SDK for each request, and the cost grows with the number of frames.
Error.stackTraceLimit = 10;
