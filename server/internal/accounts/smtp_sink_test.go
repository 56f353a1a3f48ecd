package accounts_test

import (
	"net"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"
)

// startSMTPSink accepts every mail and puts its raw text on the channel.
func startSMTPSink(t *testing.T) (port string, mails chan string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	mails = make(chan string, 100)
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go receiveMails(textproto.NewConn(connection), mails)
		}
	}()
	_, port, err = net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return port, mails
}

func receiveMails(connection *textproto.Conn, mails chan<- string) {
	defer connection.Close()
	_ = connection.PrintfLine("220 ready")
	for {
		command, err := connection.ReadLine()
		if err != nil || command == "QUIT" {
			_ = connection.PrintfLine("221 closing")
			return
		}
		if command == "DATA" {
			_ = connection.PrintfLine("354 send the message")
			message, _ := connection.ReadDotBytes()
			mails <- string(message)
		}
		_ = connection.PrintfLine("250 OK")
	}
}
