package auth

import (
	"fmt"

	"ascent/internal/mail"
)

const resetBody = `Code 驗證碼: %[1]s

Enter this code in the Ascent app to choose a new password. It works once, within %[2]d minutes.
If you did not ask for it, ignore this mail. Your password has not changed.

請在雲程應用程式輸入此驗證碼以設定新密碼。驗證碼只可使用一次，%[2]d 分鐘內有效。
如你沒有提出要求，請忽略此電郵，你的密碼並未更改。
`

const invitationBody = `Code 驗證碼: %[1]s

You are invited to edit the tower guide. In the Ascent app, open Settings and press and hold the
version number. Then enter this address and code to choose your password. The code works once,
within %[2]d days.

你獲邀編輯大廈指南。請在雲程應用程式開啟「設定」並長按版本號碼，然後輸入此電郵地址及驗證碼以設定密碼。
驗證碼只可使用一次，%[2]d 日內有效。
`

func composeResetMail(email, code string) mail.Message {
	return mail.Message{
		To:      []string{email},
		Subject: "Reset your Ascent password 重設雲程密碼",
		Body:    fmt.Sprintf(resetBody, code, int(resetCodeLifetime.Minutes())),
	}
}

func composeInvitationMail(email, code string) mail.Message {
	return mail.Message{
		To:      []string{email},
		Subject: "Your invitation to edit Ascent 雲程編輯邀請",
		Body:    fmt.Sprintf(invitationBody, code, invitationDays),
	}
}
