export const auth = {
    continue: 'Continue',
    email: {
        title: 'Welcome to Boxling',
        message: 'Sign in to track your figures and keep your shelf on every phone.',
        label: 'E-mail address',
        placeholder: 'you@example.com',
        invalid: 'Enter a full e-mail address, like you@example.com.',
        submit: 'Send code',
        footnote: 'No password needed. New here? The same code creates your account.',
    },
    code: {
        title: 'Check your inbox',
        message: 'We sent a 6-digit code to',
        label: 'Sign-in code',
        resend: 'Send a new code',
        resendIn: 'Send a new code in {{time}}',
        resent: 'A new code is on its way.',
    },
    handle: {
        title: 'Pick your handle',
        message: 'It’s how other collectors find you, and it signs your posters.',
        label: 'Handle',
        rule: 'Use {{min}} to {{max}} letters (a–z), numbers or underscores.',
        submit: 'Start collecting',
    },
};
