package httpapi

import "context"

// ListPlanOffers implements GET /plans.
func (h AccountHandlers) ListPlanOffers(context.Context, ListPlanOffersRequestObject) (ListPlanOffersResponseObject, error) {
	return ListPlanOffers200JSONResponse(h.Subscriptions.ListPlanOffers()), nil
}

// GetSubscription implements GET /subscription.
func (h AccountHandlers) GetSubscription(ctx context.Context, _ GetSubscriptionRequestObject) (GetSubscriptionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	subscription, err := h.Subscriptions.GetSubscription(ctx, actor)
	return GetSubscription200JSONResponse(subscription), err
}

// PreviewPlanChange implements GET /subscription/preview.
func (h AccountHandlers) PreviewPlanChange(ctx context.Context, request PreviewPlanChangeRequestObject) (PreviewPlanChangeResponseObject, error) {
	ctx, actor := getCaller(ctx)
	preview, err := h.Subscriptions.PreviewPlanChange(ctx, actor, request.Params.PlanID)
	return PreviewPlanChange200JSONResponse(preview), err
}

// CreateOrder implements POST /subscription/orders.
func (h AccountHandlers) CreateOrder(ctx context.Context, request CreateOrderRequestObject) (CreateOrderResponseObject, error) {
	ctx, actor := getCaller(ctx)
	order, isRepeat, err := h.Subscriptions.CreateOrder(ctx, actor, *request.Body)
	if isRepeat {
		return CreateOrder200JSONResponse(order), err
	}
	return CreateOrder201JSONResponse(order), err
}

// CancelOrder implements DELETE /subscription/orders/{id}.
func (h AccountHandlers) CancelOrder(ctx context.Context, request CancelOrderRequestObject) (CancelOrderResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return CancelOrder204Response{}, h.Subscriptions.CancelOrder(ctx, actor, request.ID)
}

// ListOrders implements GET /admin/orders.
func (h AccountHandlers) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	orders, err := h.Subscriptions.ListOrders(ctx, actor, request.Params)
	return ListOrders200JSONResponse(orders), err
}

// ActivateOrder implements POST /admin/orders/{id}/activate.
func (h AccountHandlers) ActivateOrder(ctx context.Context, request ActivateOrderRequestObject) (ActivateOrderResponseObject, error) {
	ctx, actor := getCaller(ctx)
	order, err := h.Subscriptions.ActivateOrder(ctx, actor, request.ID)
	return ActivateOrder200JSONResponse(order), err
}

// DeclineOrder implements POST /admin/orders/{id}/decline.
func (h AccountHandlers) DeclineOrder(ctx context.Context, request DeclineOrderRequestObject) (DeclineOrderResponseObject, error) {
	ctx, actor := getCaller(ctx)
	order, err := h.Subscriptions.DeclineOrder(ctx, actor, request.ID, request.Body.Reason)
	return DeclineOrder200JSONResponse(order), err
}
