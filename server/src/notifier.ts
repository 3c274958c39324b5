export interface Notifier {
  notify(userId: string, title: string, body: string): void;
}

export const consoleNotifier: Notifier = {
  notify: (userId, title, body) => console.log(`Notice for user ${userId}: ${title}. ${body}`),
};
