package httpapi

import (
	"context"

	"rollcue/server/internal/auth"
)

// handlers implements StrictServerInterface. writeError turns a returned error into the response.
type handlers struct {
	service  *auth.Service
	database Pinger
}

func (h *handlers) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	var language string
	if request.Body.Language != nil {
		language = *request.Body.Language
	}
	resendDelay, err := h.service.RequestCode(ctx, request.Body.Email, language)
	if err != nil {
		return nil, err
	}
	return RequestCode204Response{Headers: RequestCode204ResponseHeaders{RetryAfter: roundUpToSeconds(resendDelay)}}, nil
}

func (h *handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	token, owner, err := h.service.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return VerifyCode200JSONResponse{
		Token: token,
		Owner: Owner{ID: owner.ID, Email: string(owner.Email), CreatedAt: owner.CreatedAt.UTC()},
	}, nil
}

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	session, err := getSession(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.service.SignOut(ctx, session); err != nil {
		return nil, err
	}
	return SignOut204Response{}, nil
}

func (h *handlers) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	session, err := getSession(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.service.DeleteAccount(ctx, session.Owner); err != nil {
		return nil, err
	}
	return DeleteAccount204Response{}, nil
}

func (h *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.database.Ping(ctx); err != nil {
		return nil, err
	}
	return GetHealth200JSONResponse{Status: HealthStatusOk}, nil
}
