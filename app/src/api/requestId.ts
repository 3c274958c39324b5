/** An id for one request or command. It need only be unique, and `randomUUID` is missing over plain http. */
export const newRequestId = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
